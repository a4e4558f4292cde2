export const startup = {
  title: "We can't open your counts",
  nothingDeleted: 'Nothing has been deleted.',
  startAgain: 'Start again',
  confirmTitle: 'Delete everything and start again?',
  confirmMessage:
    "This removes every count, report and setting from this phone, and it can't be undone. You can import a CSV backup afterwards.",
  confirmAction: 'Delete and start again',
  crash: {
    title: 'Something went wrong',
    message: 'ShelfTally had to close the screen you were on. Go back to the Dashboard to carry on.',
    countsAreSafe: 'Every count you saved is safe.',
    action: 'Back to Dashboard',
  },
} as const;
