/** Timers and requests run only while this is true. */
export const selectIsActive = state =>
  state.persistence.isLoaded && state.device.isForeground;

export const selectLanguage = ({ settings, device }) =>
  settings.language === 'system' ? device.language : settings.language;

export const selectCanSendReports = state =>
  selectIsActive(state) && state.device.isConnected === true;
