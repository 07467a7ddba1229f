export const exportArchive = {
  errors: {
    no_closed_day:
      'No day in this range is closed yet. Close the day in the cash book, or choose other dates.',
    download_expired: 'This link has expired. Start the download again.',
  },
};
