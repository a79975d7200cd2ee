import { LOW_BALANCE_SECONDS } from '../constants/minutes';
import { useAppStore } from '../context/AppContext';
import { formatMinutesAndSeconds } from '../utils/formatMinutesAndSeconds';

/** Returns the balance as mm:ss `text`, with its `level` (`remaining`, `low` or `empty`) and `tone`. */
export function useBalance() {
  const balanceSeconds = useAppStore('minutes', state => state.balanceSeconds);
  const loadStatus = useAppStore('minutes', state => state.loadStatus);
  if (loadStatus !== 'ready') {
    return { text: '--:--', level: 'remaining', tone: 'primary' };
  }
  const text = formatMinutesAndSeconds(balanceSeconds);
  if (balanceSeconds === 0) {
    return { text, level: 'empty', tone: 'danger' };
  }
  if (balanceSeconds < LOW_BALANCE_SECONDS) {
    return { text, level: 'low', tone: 'warning' };
  }
  return { text, level: 'remaining', tone: 'primary' };
}
