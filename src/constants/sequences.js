export const CHANNELS = {
  sms: { label: 'Text', icon: 'chatbubble', tone: 'purple' },
  email: { label: 'Email', icon: 'mail', tone: 'blue' },
};

export const SEQUENCE_KINDS = {
  follow_up: { label: 'Follow-up', icon: 'paper-plane', tone: 'purple' },
  re_engagement: { label: 'Re-engagement', icon: 'refresh', tone: 'teal' },
};

export const STOP_REASON_LABELS = {
  manual: 'Stopped by your team',
  replaced: 'Moved to another sequence',
  replied: 'They replied',
  opted_out: 'They opted out',
  stage_changed: 'The deal closed',
  not_interested: 'Not interested',
  sequence_deleted: 'The sequence was deleted',
};

export const MAX_STEP_COUNT = 10;
export const MAX_DELAY_HOURS = 720;
export const MAX_QUIET_DAYS = 180;
