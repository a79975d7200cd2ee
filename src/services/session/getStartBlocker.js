import { isEarphoneOutput } from '../audio/routes';
import { hasDeniedPermission } from './permissions';

const BLOCKING_PAIR_STATUSES = [
  'unsupported',
  'checkFailed',
  'checking',
  'downloading',
  'download',
];

/** Returns the code of the first condition that prevents Start, or null. */
export function getStartBlocker({
  mode,
  settings,
  activeMode,
  route,
  minutes,
  pairSummary,
  permissions,
  allowOnlineRecognition,
  isNetworkAvailable,
}) {
  if (activeMode && activeMode !== mode) {
    return 'otherSession';
  }
  if (mode === 'interpreter' && !isEarphoneOutput(route.output)) {
    return 'earphones';
  }
  if (minutes.loadStatus !== 'ready') {
    return 'ledger';
  }
  if (minutes.balanceSeconds === 0) {
    return 'minutes';
  }
  if (settings.sourceLang === settings.targetLang) {
    return 'sameLanguage';
  }
  if (BLOCKING_PAIR_STATUSES.includes(pairSummary.status)) {
    return pairSummary.status;
  }
  if (hasDeniedPermission(permissions)) {
    return 'permission';
  }
  if (pairSummary.status === 'onlineOnly' && !allowOnlineRecognition) {
    return 'consent';
  }
  if (pairSummary.status === 'onlineOnly' && !isNetworkAvailable) {
    return 'offline';
  }
  return null;
}
