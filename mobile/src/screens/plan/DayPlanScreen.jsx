import { planDays } from '@solferd/rules/dayPlan.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ProblemNotice } from '../../components/Notice';
import { PlanDay } from '../../components/plan/PlanDay';
import { Screen, screenContent } from '../../components/Screen';
import { AskGuideState } from '../../components/chat/AskGuideState';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { useParts } from '../../hooks/useParts';
import { usePlan } from '../../hooks/usePlan';
import { useTrip } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { calendarFile } from '../../utils/calendar';

// A two-week trip and its deadlines, so that the footer doesn't move as rows are added.
const INITIAL_DAY_COUNT = 18;

function StarHint() {
  const { t } = useWords();
  const { hotel } = useTrip();
  if (!hotel?.activities.some(({ kind }) => kind === 'activity')) return null;
  return (
    <Card>
      <LinkRow
        icon="star-outline"
        tone="good"
        title={t('plan.addActivities')}
        detail={t('plan.howToStar')}
        onPress={() => router.navigate('/hotel')}
      />
    </Card>
  );
}

export default function DayPlanScreen() {
  const words = useWords();
  const { t } = words;
  const { sharing } = useParts();
  const { booking } = useTrip();
  const { entries, next, today } = usePlan();
  const [includePast, setIncludePast] = useState(false);
  const refresh = useTask(useTripRefresh());
  const share = useTask(async () => sharing.shareFile(calendarFile(booking, entries, words)));

  if (entries.length === 0) {
    return (
      <Screen title={t('plan.title')}>
        <AskGuideState
          icon="calendar-blank-outline"
          title={t('plan.none')}
          message={t('trip.notIncluded')}
        />
      </Screen>
    );
  }

  const days = planDays(booking, entries);
  const upcomingDays = days.filter(({ date }) => date >= today);
  const visibleDays = includePast || upcomingDays.length === 0 ? days : upcomingDays;

  return (
    <Screen
      title={t('plan.title')}
      subtitle={t('flights.localTimes')}
      offline={t('flights.offline')}
      scroll={false}
      footer={
        <>
          <ProblemNotice problem={share.problem} />
          <Button
            icon="calendar-plus"
            label={t('plan.addToCalendar')}
            busy={share.busy}
            onPress={share.run}
          />
        </>
      }>
      <StaleNotice style={styles.stale} />
      <FlatList
        tabIndex={0}
        data={visibleDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <PlanDay day={item} today={today} nextId={next?.id} />}
        initialNumToRender={INITIAL_DAY_COUNT}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        contentContainerStyle={screenContent}
        ListHeaderComponent={
          visibleDays.length < days.length ? (
            <Button
              compact
              variant="tinted"
              icon="history"
              label={t('plan.earlier')}
              onPress={() => setIncludePast(true)}
            />
          ) : null
        }
        ListFooterComponent={StarHint}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stale: { paddingHorizontal: spacing.lg },
});
