import { ALERT_MODES, type AlertMode } from '@sensor-alert/contract';
import { StyleSheet, View } from 'react-native';
import { NEEDS_CONNECTION } from '../../api';
import { useKnownMode } from '../../hooks/useKnownMode';
import { useModeChange } from '../../hooks/useModeChange';
import { describeReach } from '../../services/background/reach';
import { selectIsLive, useHouseholdState } from '../../store';
import { space, usePalette } from '../../theme';
import { ToneBadge } from '../common';
import { Footnote } from './Footnote';
import { ModeButton } from './ModeButton';
import { SectionHead } from './SectionHead';
import { TestAlertButton } from './TestAlertButton';

export function ModePicker() {
  const palette = usePalette();
  const changeMode = useModeChange();
  const confirmed = useKnownMode();
  const requested = useHouseholdState(state => state.modeRequest?.alertMode);
  const isLive = useHouseholdState(selectIsLive);
  const networkUp = useHouseholdState(state => state.link.networkUp);
  const highlighted = requested ?? confirmed;

  function pick(alertMode: AlertMode) {
    // Sending Off again would clear its timer. But only a live phone is sure of the mode.
    if (alertMode !== highlighted || !isLive) {
      void changeMode({ alertMode });
    }
  }

  return (
    <View style={styles.picker}>
      <View>
        <SectionHead title="Alert mode">
          {networkUp ? (
            confirmed && confirmed !== 'OFF' && <TestAlertButton />
          ) : (
            <ToneBadge
              tone={palette.warning}
              icon="cloud-off"
              label={NEEDS_CONNECTION}
            />
          )}
        </SectionHead>
        <View role="radiogroup" aria-label="Alert mode" style={styles.grid}>
          {ALERT_MODES.map(mode => (
            <ModeButton
              key={mode}
              mode={mode}
              isHighlighted={mode === highlighted}
              isSaving={mode === requested}
              onPress={() => pick(mode)}
            />
          ))}
        </View>
      </View>
      {highlighted === 'ALERT' && (
        <Footnote text="A muted phone stays quiet, even in Alert. Keep the ringer on." />
      )}
      {highlighted && highlighted !== 'OFF' && (
        <Footnote text={describeReach()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
