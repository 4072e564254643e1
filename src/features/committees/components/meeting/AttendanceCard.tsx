import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommitteeRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Card, SectionTitle } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useAttendance } from '../../hooks/useAttendance';
import { formatShortName, selectParticipants } from '../../model/attendance';
import { selectQuorum } from '../../model/quorum';
import { QuorumBadge } from '../QuorumBadge';
import { ParticipantTile } from './ParticipantTile';

interface AttendanceCardProps {
  committee: CommitteeRecord;
  isEditable: boolean;
}

export function AttendanceCard({ committee, isEditable }: AttendanceCardProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'attendance' });
  const styles = useThemedStyles(createStyles);
  const { attendeeIds, changeAttendance } = useAttendance(committee);
  const participants = useAppSelector((state) => selectParticipants(state, committee));
  const quorum = useAppSelector((state) => selectQuorum(state, { ...committee, attendeeIds }));
  const isClosed = committee.status === 'closed';
  const counts = { present: attendeeIds.length, total: participants.length };

  return (
    <Card>
      <SectionTitle
        variant="card"
        title={t(isClosed ? 'closedTitle' : 'title', counts)}
        trailing={<QuorumBadge quorum={quorum} />}
      />
      <View style={styles.grid}>
        {participants.map((user) => (
          <ParticipantTile
            key={user.id}
            fullName={user.name}
            shortName={formatShortName(user, participants)}
            isPresent={attendeeIds.includes(user.id)}
            // `canVote` is the current right, which may differ from the one held at a closed meeting.
            isNonVoter={!isClosed && !user.canVote}
            isEditable={isEditable}
            onChange={(isPresent) => changeAttendance({ userId: user.id, isPresent })}
          />
        ))}
      </View>
      <AppText variant="secondary" tone="muted" aria-live="polite">
        {isEditable && attendeeIds.length === 0
          ? t('hint')
          : t('quorum', { count: quorum.presentCount, requiredCount: quorum.requiredCount })}
      </AppText>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  });
