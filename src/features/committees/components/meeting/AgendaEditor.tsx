import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Button, IconButton, ListGroup, ListItem, showErrorToast, TextCircle } from '../../../../shared/ui';
import { selectCanSendRequests, useAppDispatch, useAppSelector } from '../../../../store';
import { useReopenItem, useWithdrawItem } from '../../hooks/useItemActions';
import { moveItem } from '../../model/agenda';
import { AgendaItemStatusBadge } from '../voting/AgendaItemStatusBadge';

export function AgendaEditor({ items }: { items: AgendaItemRecord[] }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'agenda' });
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const [isMoving, setIsMoving] = useState(false);
  const isOnline = useAppSelector(selectCanSendRequests);
  const canMove = isOnline && !isMoving;

  async function shiftItem(item: AgendaItemRecord, offset: number): Promise<void> {
    setIsMoving(true);
    try {
      await dispatch(moveItem(item, item.order + offset));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsMoving(false);
    }
  }

  return (
    <ListGroup>
      {items.map((item, index) => (
        <ListItem
          key={item.id}
          leading={<TextCircle size="small" text={String(item.order)} />}
          title={item.companyName}
          trailing={<AgendaItemStatusBadge item={item} />}
        >
          <View style={styles.controls}>
            <IconButton
              icon="arrow-up"
              label={t('moveUp', { companyName: item.companyName })}
              isDisabled={!canMove || index === 0}
              onPress={() => shiftItem(item, -1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('moveDown', { companyName: item.companyName })}
              isDisabled={!canMove || index === items.length - 1}
              onPress={() => shiftItem(item, 1)}
            />
            <View style={styles.statusButton}>
              {item.status !== 'withdrawn' && <StatusButton item={item} isDisabled={!isOnline} />}
            </View>
          </View>
        </ListItem>
      ))}
    </ListGroup>
  );
}

function StatusButton({ item, isDisabled }: { item: AgendaItemRecord; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation('meeting');
  const withdrawItem = useWithdrawItem();
  const reopenItem = useReopenItem();
  const action =
    item.status === 'open'
      ? ({
          variant: 'destructive',
          icon: 'minus-circle',
          label: t('withdraw.action'),
          onPress: () => withdrawItem(item),
        } as const)
      : ({
          variant: 'tinted',
          icon: 'rotate-ccw',
          label: t('reopen.action'),
          onPress: () => reopenItem(item),
        } as const);
  return (
    <Button
      {...action}
      isCompact
      isDisabled={isDisabled}
      aria-label={t('agenda.itemAction', { action: action.label, companyName: item.companyName })}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    statusButton: { flex: 1, alignItems: 'flex-end' },
  });
