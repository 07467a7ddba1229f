import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scene, Scenes } from './scene';

export interface NamedScene {
  area: string;
  sceneName: string;
  scene: Scene;
}

export function listAreas(): string[] {
  return readdirSync(path.join(__dirname, 'scenes'))
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
}

/** Returns the scenes of `areas` whose name contains `nameFilter`. */
export async function loadScenes(areas: string[], nameFilter: string): Promise<NamedScene[]> {
  const namedScenes: NamedScene[] = [];
  for (const area of areas) {
    const { scenes }: { scenes: Scenes } = await import(`./scenes/${area}.ts`);
    for (const [sceneName, scene] of Object.entries(scenes)) {
      if (sceneName.includes(nameFilter)) namedScenes.push({ area, sceneName, scene });
    }
  }
  if (namedScenes.length === 0) throw new Error(`No scene name contains "${nameFilter}".`);
  return namedScenes;
}
