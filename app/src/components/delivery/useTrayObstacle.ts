import type { PushingMode } from '@sensor-alert/contract';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { deviceTray } from '../../services/notifications/deviceTray';
import type { TrayObstacle } from '../../services/notifications/Tray';

/** Asks once for the permission, and looks again on each return to the app. */
export function useTrayObstacle(mode: PushingMode) {
  const [obstacle, setObstacle] = useState<TrayObstacle | null>(null);
  const [answers, setAnswers] = useState(0);

  const ask = useCallback(() => {
    void deviceTray.askPermission().then(() => setAnswers(count => count + 1));
  }, []);
  useEffect(ask, [ask]);

  useEffect(() => {
    let isCurrent = true;
    const look = () =>
      deviceTray
        .findObstacle(mode)
        .then(found => isCurrent && setObstacle(found));
    void look();
    const appState = AppState.addEventListener('change', look);
    const stopWatching = deviceTray.watchObstacles(look);
    return () => {
      isCurrent = false;
      appState.remove();
      stopWatching();
    };
  }, [mode, answers]);

  return { obstacle, ask };
}
