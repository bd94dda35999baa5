import { useNavigation } from '@react-navigation/native';
import type { FloorPlan } from '@sensor-alert/contract';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createCameraRig } from '../../plans/cameraRig';
import { extentOf, isBlank, usedPartOf } from '../../plans/drawing';
import { space } from '../../theme';
import { AppText, EmptyNotice } from '../common';
import { ConflictChoice } from './ConflictChoice';
import { PlacedTags } from './PlacedTags';
import { PlanCanvas } from './PlanCanvas';
import { PlanSheet } from './PlanSheet';
import { LABEL_CLEARANCE } from './TagMarker';
import { useDragGuard } from './useDragGuard';
import { useHeaderAction } from './useHeaderAction';
import { ZoomBar } from './ZoomBar';

interface PlanViewerProps {
  plan: FloorPlan;
  onEdit: () => void;
}

export function PlanViewer({ plan, onEdit }: PlanViewerProps) {
  const navigation = useNavigation();
  const guard = useDragGuard();
  const [rig] = useState(createCameraRig);
  const framing = useMemo(
    () => ({ extent: extentOf(plan), subject: usedPartOf(plan) }),
    [plan],
  );
  const openTag = useCallback(
    (tagId: string) =>
      guard.unlessDragged(() => navigation.navigate('TagDetail', { tagId })),
    [guard, navigation],
  );
  const { width, height, shapes, placements } = plan;
  useHeaderAction('Edit', onEdit);

  return (
    <>
      <ConflictChoice plan={plan} />
      {isBlank(plan) ? (
        <EmptyNotice
          icon="grid-on"
          title="Nothing drawn yet"
          detail="Draw walls and rooms, then place your tags."
          action={{ label: 'Start drawing', onPress: onEdit }}
        />
      ) : (
        <>
          <ZoomBar rig={rig}>
            <AppText variant="secondary" muted style={styles.hint}>
              {placements.length > 0
                ? 'Tap a tag for details'
                : 'Tap Edit to place tags'}
            </AppText>
          </ZoomBar>
          <PlanCanvas
            rig={rig}
            guard={guard}
            margin={LABEL_CLEARANCE}
            {...framing}
          >
            {patch => (
              <>
                <PlanSheet
                  patch={patch}
                  width={width}
                  height={height}
                  shapes={shapes}
                />
                <PlacedTags
                  patch={patch}
                  placements={placements}
                  onOpen={openTag}
                />
              </>
            )}
          </PlanCanvas>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1, marginLeft: space.md } });
