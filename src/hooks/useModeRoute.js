import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/AppContext';
import { predictRoute } from '../services/audio/routes';
import { selectActiveMode } from '../stores/sessionSelectors';

/** Returns the route that `mode` uses while it runs, or would get at Start, with `outputName`. */
export function useModeRoute(mode) {
  const { t } = useTranslation();
  const settings = useAppStore('preferences', state => state[mode]);
  const currentRoute = useAppStore('device', state => state.route);
  const availableRoutes = useAppStore('device', state => state.availableRoutes);
  const isRunning = useAppStore('session', selectActiveMode) === mode;

  const route = isRunning
    ? currentRoute
    : predictRoute(settings, currentRoute, availableRoutes);
  const { type, name } = route.output;
  // The systems name only wireless and external devices in a way that users recognize.
  const outputName = ['speaker', 'wired'].includes(type)
    ? t(`audio.outputRoutes.${type}`)
    : name;
  return { ...route, outputName };
}
