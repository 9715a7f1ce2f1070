/** How each value of `selectSyncStatus` is shown: `label` in the badge, the rest on its screen. */
export const SYNC_STATUSES = {
  synced: {
    label: 'Synced',
    icon: 'cloud-done',
    tone: 'success',
    title: 'Everything is synced',
    message: 'Your team has all of your changes.',
  },
  syncing: {
    label: 'Syncing',
    icon: 'cloud-upload',
    tone: 'primary',
    title: 'Syncing',
    message: 'Your changes are saved on this phone and on their way.',
  },
  delayed: {
    label: 'Delayed',
    icon: 'time',
    tone: 'warning',
    title: 'Sync is delayed',
    message: 'Sunporch is having trouble. Keep knocking: your changes are saved on this phone.',
  },
  offline: {
    label: 'Offline',
    icon: 'cloud-offline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'Keep knocking. Changes are saved on this phone and sync when your signal is back.',
  },
  unsaved: {
    label: 'Couldn’t save',
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Needs attention',
    message: 'Your team didn’t get every change. What you typed is kept below.',
  },
};
