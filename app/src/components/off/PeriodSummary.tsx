import type { OffPeriod, OffRecap } from '@sensor-alert/contract';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  fetchOffRecap,
  selectIsOffline,
  selectTags,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { space } from '../../theme';
import { recapLines } from '../../utils/recap';
import { Panel } from '../common';
import { PeriodHeading } from './PeriodHeading';
import { RecapLines } from './RecapLines';

interface PeriodSummaryProps {
  period: OffPeriod;
}

export function PeriodSummary({ period }: PeriodSummaryProps) {
  const dispatch = useHouseholdDispatch();
  const tags = useHouseholdState(selectTags);
  const isOffline = useHouseholdState(selectIsOffline);
  const [recap, setRecap] = useState<OffRecap>();

  useEffect(() => {
    let isWanted = true;
    dispatch(fetchOffRecap(period.id)).then(
      fetched => isWanted && setRecap(fetched),
      // The list below reports a server that is out of reach.
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [dispatch, period.id, period.eventCount, period.endedAt, isOffline]);

  // An old period says nothing about which door is open now.
  const lines = recapLines(recap ? [recap] : [], tags).map(line => ({
    ...line,
    isStillOpen: line.isStillOpen && !period.endedAt,
  }));
  return (
    <Panel style={styles.card}>
      <PeriodHeading period={period} />
      <RecapLines lines={lines} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
