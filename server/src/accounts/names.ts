import { ApiError } from '@/domain/api/errors';

interface Named {
  id: string;
  name: string;
}

const NAME_COLLATOR = new Intl.Collator('de', { numeric: true, sensitivity: 'accent' });

/** Ignores case, and puts "Register 2" before "Register 10". */
export function sortByName<Item extends Named>(items: Item[]): Item[] {
  return [...items].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

export function findByName<Item extends Named>(items: Item[], name: string): Item | undefined {
  return items.find((item) => NAME_COLLATOR.compare(item.name, name) === 0);
}

/** People choose cashiers and registers by name, and receipts identify them by it. */
export function assertUniqueName(items: Named[], { id, name }: Named): void {
  const otherItems = items.filter((item) => item.id !== id);
  if (findByName(otherItems, name)) {
    throw new ApiError('name_taken', `name "${name}" is already in use`, { name });
  }
}
