import type { FloorPlan } from '@sensor-alert/contract';
import { StyleSheet, View } from 'react-native';
import { selectPlanSync, useHouseholdState } from '../../store';
import { space, usePalette } from '../../theme';
import { countOf } from '../../utils/words';
import { AppText, GlyphButton, Panel, Tappable, ToneBadge } from '../common';
import { PlanThumbnail } from './PlanThumbnail';
import { SwipeToDelete } from './SwipeToDelete';
import { useDragGuard } from './useDragGuard';

const SYNC_LOOK = {
  saved: null,
  queued: { icon: 'cloud-upload', label: 'Not sent yet' },
  conflict: { icon: 'sync-problem', label: 'Two versions' },
} as const;

interface PlanCardProps {
  plan: FloorPlan;
  onOpen: () => void;
  onDelete: () => void;
}

export function PlanCard({ plan, onOpen, onDelete }: PlanCardProps) {
  const { warning } = usePalette();
  const guard = useDragGuard();
  const sync =
    SYNC_LOOK[useHouseholdState(state => selectPlanSync(state, plan.id))];
  const tags = countOf(plan.placements.length, 'tag');

  function endSwipe(isFarEnough: boolean) {
    guard.end();
    if (isFarEnough) {
      onDelete();
    }
  }

  return (
    <SwipeToDelete
      testID={`swipe-${plan.id}`}
      onBegin={guard.begin}
      onEnd={endSwipe}
    >
      <Panel style={styles.card}>
        <Tappable
          aria-label={[plan.name, tags, sync?.label].filter(Boolean).join(', ')}
          onPress={() => guard.unlessDragged(onOpen)}
          style={styles.opener}
        >
          <PlanThumbnail plan={plan} />
          <View style={styles.words}>
            <AppText variant="cardTitle" style={styles.name}>
              {plan.name}
            </AppText>
            <AppText variant="secondary" muted>
              {tags}
            </AppText>
            {sync && <ToneBadge tone={warning} {...sync} />}
          </View>
        </Tappable>
        <GlyphButton
          icon="delete-outline"
          label={`Delete ${plan.name}`}
          onPress={() => guard.unlessDragged(onDelete)}
        />
      </Panel>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: space.xs,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  name: { alignSelf: 'stretch' },
});
