import type { exportArchive as source } from '../en/exports';

export const exportArchive: typeof source = {
  errors: {
    no_closed_day:
      'In diesem Zeitraum ist noch kein Tag abgeschlossen. Schließen Sie den Tag im Kassenbuch ab, oder wählen Sie andere Daten.',
    download_expired: 'Dieser Link ist abgelaufen. Starten Sie den Download erneut.',
  },
};
