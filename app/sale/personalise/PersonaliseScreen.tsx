import { yupResolver } from '@hookform/resolvers/yup';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { setHolders } from '@/core/cart/edit-cart';
import { selectCartLines } from '@/core/cart/selectors';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { selectOrganisation } from '@/core/session/selectors';
import { type CartTicket, listCartTickets } from '@/domain/cart';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import type { Translator } from '@/locales';
import { maxWidths, spacing } from '@/theme/layout';
import { useCartEdit } from '../cart/use-cart-edit';
import { HolderCard, type HolderSection } from './HolderCard';
import {
  createPersonaliseSchema,
  getDefaultValues,
  type PersonaliseValues,
  toLineHolders,
} from './personalise-form';

function listSections(
  tickets: readonly CartTicket[],
  isSameForAll: boolean,
  t: Translator,
): HolderSection[] {
  if (isSameForAll) {
    const caption = t('seats.personalise.ticketCount', { count: tickets.length });
    const requiresName = tickets.some(({ offer }) => offer.requiresName);
    return [{ title: t('seats.personalise.allTickets'), caption, requiresName }];
  }
  return tickets.map(({ seat, offer }, index) => ({
    title: seat?.label ?? t('seats.personalise.ticket', { number: index + 1 }),
    caption: offer.categoryName,
    requiresName: offer.requiresName,
  }));
}

export function PersonaliseScreen({
  navigation,
}: NativeStackScreenProps<SaleStackParamList, 'Personalise'>): ReactElement {
  const { t } = useTranslation();
  const editCart = useCartEdit();
  const { gutter, isNarrow } = useLayout();
  const organisation = useAppSelector(selectOrganisation)?.name;
  const lines = useAppSelector(selectCartLines);
  // The form keeps the tickets that it opened with, so an expiring seat does not shift its fields.
  const [tickets] = useState(() => listCartTickets(lines));
  const list = useRef<FlatList<HolderSection>>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm<PersonaliseValues>({
    defaultValues: getDefaultValues(tickets),
    resolver: yupResolver(createPersonaliseSchema(t)),
    mode: 'onTouched',
  });
  const { field: sameForAll } = useController({ control, name: 'isSameForAll' });
  const sections = listSections(tickets, sameForAll.value, t);

  // Leaves only after the discard guard has seen that nothing is unsaved.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = (): void =>
    void handleSubmit(
      (values) => setIsSaved(editCart(setHolders(toLineHolders(tickets, values)))),
      ({ holders }) => {
        const index = sections.findIndex((_, sectionIndex) => holders?.[sectionIndex]);
        if (index >= 0) list.current?.scrollToIndex({ index, animated: false });
      },
    )();

  const header = (
    <ScreenHeader
      title={t('seats.personalise.title')}
      subtitle={t('seats.personalise.ticketCount', { count: tickets.length })}
      onBack={navigation.goBack}
    />
  );
  // On a narrow screen it would fill the first page, so there it follows the fields.
  const privacyNotice = (
    <Banner
      tone="primary"
      icon="shield-checkmark-outline"
      title={t('seats.personalise.noticeTitle')}
      message={t('seats.personalise.notice', { organisation })}
    />
  );

  if (lines.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="person-outline"
          title={t('seats.personalise.emptyTitle')}
          message={t('seats.personalise.emptyMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      layout="bare"
      header={header}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
      <FlatList
        ref={list}
        data={sections}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.list,
          { padding: gutter, maxWidth: maxWidths.regular + 2 * gutter },
        ]}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            {!isNarrow && privacyNotice}
            {tickets.length > 1 && (
              <ListGroup>
                <SwitchRow
                  title={t('seats.personalise.sameForAll')}
                  caption={t('seats.personalise.sameForAllCaption')}
                  value={sameForAll.value}
                  onChange={(value) => {
                    clearErrors();
                    sameForAll.onChange(value);
                  }}
                />
              </ListGroup>
            )}
          </>
        }
        ListFooterComponent={isNarrow ? privacyNotice : null}
        renderItem={({ item, index }) => {
          const isLast = index === sections.length - 1;
          return (
            <HolderCard
              {...item}
              control={control}
              index={index}
              isLast={isLast}
              onSubmitName={() => setFocus(`holders.${index}.email`)}
              onSubmitEmail={isLast ? save : () => setFocus(`holders.${index + 1}.name`)}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', alignSelf: 'center', gap: spacing.md },
  listHeader: { gap: spacing.md },
});
