import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { matchesFilter } from '../../domain/filters';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import type { CountForm } from '../../hooks/counting/useCountForm';
import { useSetRecountMark } from '../../hooks/counting/useRecount';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { NoteSheet } from './NoteSheet';

interface ItemActionsProps {
  session: CountSession;
  item: Item;
  form: CountForm;
  onReset: () => void;
}

/** The secondary actions of Item Detail: note and reason, recount mark and reset. */
export function ItemActions({ session, item, form, onReset }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const isCounted = item.countedQty !== null;
  const hasRecountAction = item.recountRequestedAt !== null || (isCounted && session.status === 'review');
  const canHaveReason = !isExpectedHidden(session) && matchesFilter(form.quantities, 'variance');
  return (
    <View style={styles.row}>
      <NoteAction form={form} canHaveReason={canHaveReason} />
      {hasRecountAction && <RecountAction item={item} />}
      {isCounted && (
        <ActionLink
          icon="rotate-ccw"
          label={hasRecountAction ? t('itemDetail.resetShort') : t('itemDetail.reset')}
          accessibilityLabel={t('itemDetail.reset')}
          onPress={onReset}
        />
      )}
    </View>
  );
}

function NoteAction({ form, canHaveReason }: { form: CountForm; canHaveReason: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { note, varianceReason } = form.annotation;
  const summary = joinDetails([canHaveReason && varianceReason && t(`common.varianceReasons.${varianceReason}`), note]);
  const prompt = canHaveReason ? t('itemDetail.note.addWithReason') : t('itemDetail.note.add');
  return (
    <View style={styles.note}>
      <ActionLink
        icon="message-square"
        label={summary || prompt}
        accessibilityLabel={summary ? t('itemDetail.note.edit', { summary }) : prompt}
        isActive={summary !== ''}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NoteSheet
          annotation={form.annotation}
          canHaveReason={canHaveReason}
          onChange={form.setAnnotation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

function RecountAction({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setRecountMark } = useSetRecountMark(item.id);
  const isMarked = item.recountRequestedAt !== null;
  return (
    <ActionLink
      icon="flag"
      label={isMarked ? t('countList.recount.unmarkShort') : t('countList.recount.label')}
      accessibilityLabel={isMarked ? t('countList.recount.unmark') : t('countList.recount.mark')}
      isActive={isMarked}
      onPress={() => setRecountMark(!isMarked)}
    />
  );
}

interface ActionLinkProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  isActive?: boolean;
  onPress: () => void;
}

function ActionLink({ icon, label, accessibilityLabel, isActive = false, onPress }: ActionLinkProps): ReactElement {
  const color = isActive ? 'brand' : 'neutral';
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} style={styles.linkLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  note: { flex: 1, minWidth: 120, flexDirection: 'row' },
  link: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  linkLabel: { flexShrink: 1 },
});
