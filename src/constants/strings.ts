import type { ErrorCode } from '../domain/errors';

export interface ErrorText {
  message: string;
  /** The next step for the user. */
  hint: string;
}

export const ERROR_TEXTS: Record<ErrorCode, ErrorText> = {
  invalid_link: {
    message: "That doesn't look like a web link",
    hint: 'Links start with http:// or https://',
  },
  link_too_long: {
    message: 'This link is too long',
    hint: 'Links can have up to 2,048 characters.',
  },
  private_host: {
    message: 'This link points to a private network',
    hint: 'Use a link that is on the public web.',
  },
  blocked_host: {
    message: "Saving from this site isn't available",
    hint: 'Try a link from another site.',
  },
  not_public: {
    message: "This video isn't public",
    hint: 'Use a link that opens without signing in.',
  },
  link_unavailable: {
    message: "This link doesn't work any more",
    hint: 'The video may have moved. Check the link.',
  },
  rate_limited: {
    message: 'The site is getting too many requests',
    hint: 'Wait a minute, then try again.',
  },
  server_error: {
    message: 'The site is having trouble',
    hint: 'Try again in a moment.',
  },
  no_video_found: {
    message: 'No public video found at this link',
    hint: 'Try the link to the video itself.',
  },
  protected: {
    message: "This video is protected and can't be saved",
    hint: 'Ask its owner for a copy.',
  },
  live_stream: {
    message: "Live streams can't be saved",
    hint: 'Try again once the recording is online.',
  },
  resolution_too_high: {
    message: 'This video is larger than 4K',
    hint: 'Try a version of 2160p or less.',
  },
  page_too_large: {
    message: 'This page is larger than 5 MB',
    hint: 'Try the link to the video itself.',
  },
  playlist_too_large: {
    message: "This stream's playlist is larger than 10 MB",
    hint: 'Try a shorter video.',
  },
  too_many_segments: {
    message: 'This stream has more than 50,000 pieces',
    hint: 'Try a shorter video.',
  },
  header_too_large: {
    message: "This file's index is larger than 16 MB",
    hint: 'Try a shorter video.',
  },
  timeout: {
    message: 'The site took too long to answer',
    hint: 'Check your connection and try again.',
  },
  offline: {
    message: "You're offline",
    hint: 'Connect to the internet and try again.',
  },
  network_error: {
    message: 'The connection failed',
    hint: 'Check your connection and try again.',
  },
  option_unavailable: {
    message: "This quality isn't available",
    hint: 'Add the link again and pick another.',
  },
  invalid_trim_range: {
    message: "That part isn't in the video",
    hint: 'Pick a start and an end within its length.',
  },
  invalid_media: {
    message: "The site didn't send a playable file",
    hint: 'Try again, or pick another quality.',
  },
  not_enough_storage: {
    message: 'Not enough storage',
    hint: 'Free up some space, then try again.',
  },
  processing_failed: {
    message: "This video couldn't be converted",
    hint: 'Try again, or pick another format.',
  },
  no_gallery_permission: {
    message: 'Amberclip needs access to your gallery',
    hint: 'Allow it in settings, then try again.',
  },
  gallery_failed: {
    message: "The file couldn't be added to your gallery",
    hint: 'Your download is kept. Try again.',
  },
  aborted: {
    message: 'This was stopped',
    hint: 'Try again when you are ready.',
  },
  unknown: {
    message: 'Something went wrong',
    hint: 'Try again. If it keeps happening, contact support.',
  },
};

/** Returns the text of a failed job. A stored job can lack its errorCode. */
export function getFailureText(errorCode: ErrorCode | null): ErrorText {
  return ERROR_TEXTS[errorCode ?? 'unknown'];
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const NOTIFICATION_TEXTS = {
  alertChannel: 'Finished downloads',
  progressChannel: 'Download progress',
  completed: 'Saved',
  failed: 'Download failed',
  formatCompletedBody: (title: string, label: string) => `${title} · ${label}`,
  formatFailedBody: (title: string, message: string) => `${title} · ${message}`,
  formatRunningTitle: (jobCount: number) =>
    `Saving ${formatCount(jobCount, 'clip')}`,
  formatRunningBody: (title: string, speed: string | null) =>
    speed ? `${title} · ${speed}` : title,
  formatJobCount: (jobCount: number) => formatCount(jobCount, 'download'),
  paused: 'Downloads paused',
  pauseAll: 'Pause all',
  resumeAll: 'Resume all',
};

export const WAIT_TEXTS = {
  wifi: 'Waiting for Wi-Fi',
  connection: 'Waiting for a connection',
};

export const COMMON_TEXTS = {
  appName: 'Amberclip',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  retry: 'Retry',
  open: 'Open',
  share: 'Share',
  openSettings: 'Open settings',
  addLink: 'Add a link',
  closeDialog: 'Close dialog',
  fileRemoved: 'File removed',
  openFailed: "This file couldn't be opened",
  shareFailed: "This file couldn't be shared",
  settingNotStored:
    "That change couldn't be stored. It lasts until you close the app.",
  formatSaved: (title: string) => `Saved “${title}”`,
  formatSavedToFiles: (title: string) => `Saved “${title}” to Files`,
  formatActionLabel: (action: string, title: string) => `${action}: ${title}`,
  /** Joins the details that are known. */
  joinDetails: (...details: (string | null | false)[]) =>
    details.filter(Boolean).join(' · '),
};

export const TAB_TEXTS = {
  Add: 'Add',
  Queue: 'Queue',
  History: 'History',
  Settings: 'Settings',
  formatQueueLabel: (jobCount: number) =>
    `Queue, ${formatCount(jobCount, 'download')}`,
};

export const CRASH_TEXTS = {
  title: 'Something went wrong',
  body: 'Your downloads and saved files are safe.',
  tryAgain: 'Try again',
  startupBody:
    "Amberclip couldn't read its data. Free up some space, then close it and open it again.",
};

export const ADD_TEXTS = {
  hero: 'Keep the clips\nyou care about.',
  subtitle: 'Save a public video to your gallery, in up to 4K or as audio.',
  fieldLabel: 'Video link',
  placeholder: 'Paste a video link',
  paste: 'Paste',
  clear: 'Clear link',
  submit: 'Look up link',
  lookingUp: 'Looking for the video…',
  rightsReminder: 'Save only what you own or are allowed to save.',
  offlineHint: 'Connect to the internet to look up a link.',
  noLinkFound: 'No link found',
  emptyClipboard: 'Copy a link first, then tap Paste',
  formatTooManyLinks: (maxCount: number) =>
    `You can add up to ${maxCount} links at a time`,
  formatLinkCount: (linkCount: number) => `${linkCount} links found`,
  recentlySaved: 'Recently saved',
  howItWorks: 'How it works',
  steps: {
    link: {
      title: 'Paste or share a link',
      body: 'From your browser or any other app.',
    },
    pick: { title: 'Pick a quality', body: '360p to 4K, or just the audio.' },
    save: {
      title: 'Find it in your gallery',
      body: 'No account, and nothing is tracked.',
    },
  },
};

export const DOWNLOAD_TEXTS = {
  download: 'Download',
  rights: 'I own this or have permission to save it',
  rightsPrompt: 'Tick the box to continue.',
  duplicateTitle: 'Already saved – save again?',
  formatDuplicateBody: (title: string, label: string) =>
    `You already added “${title}” as ${label}.`,
  formatDuplicateCountBody: (duplicateCount: number) =>
    `You already added ${duplicateCount} of these clips.`,
  saveAgain: 'Save again',
  skip: 'Skip',
  enqueueFailed:
    "The download couldn't be added. Free up some space and try again.",
};

export const PREVIEW_TEXTS = {
  title: 'Preview',
  play: 'Play preview',
  playerFailed: "This clip can't be previewed here",
  playerFailedHint: 'You can still download it.',
  video: 'Video',
  audio: 'Audio',
  language: 'Audio language',
  original: 'Original',
  unknownSize: 'Size unknown',
  ultraHd: '4K',
  hd: 'HD',
  formatBitrate: (bitrateKbps: number) => `${bitrateKbps} kbps`,
  rename: 'Rename',
  nameField: 'Name',
  nameHint: 'The saved file gets this name.',
  trim: 'Trim',
  edges: { startSec: 'Start', endSec: 'End' },
  formatHandleLabel: (edgeName: string) => `${edgeName} handle`,
  formatTimeHint: (minTime: string, maxTime: string) =>
    `Enter ${minTime} to ${maxTime}`,
  formatRange: (startTime: string, endTime: string) =>
    `Trimmed to ${startTime}–${endTime}`,
  formatSelection: (duration: string) => `${duration} selected`,
  resetTrim: 'Reset',
};

export const LINKS_TEXTS = {
  formatTitle: (linkCount: number) => formatCount(linkCount, 'link'),
  formatSummary: (readyCount: number, linkCount: number) =>
    `${readyCount} of ${linkCount} ready, at your default quality`,
  lookingUp: 'Looking up…',
  formatDownload: (clipCount: number) =>
    `Download ${formatCount(clipCount, 'clip')}`,
  nothingToDownload: 'Nothing to download',
};

function formatTimeLeft(seconds: number): string {
  if (seconds < 60) {
    return `${Math.ceil(seconds)} s left`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes} min left`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}

export const QUEUE_TEXTS = {
  emptyTitle: 'No downloads yet',
  emptyBody: 'Paste a link, or share one to Amberclip from your browser.',
  pause: 'Pause',
  resume: 'Resume',
  allPaused: 'All paused',
  reorderHint: 'Hold and drag to reorder',
  moveUp: 'Move up',
  moveDown: 'Move down',
  formatPosition: (position: number, jobCount: number) =>
    `Position ${position} of ${jobCount}`,
  progress: 'Progress',
  next: 'Next in line',
  queued: 'Queued',
  downloading: 'Downloading',
  paused: 'Paused',
  finishing: 'Finishing the video',
  saving: 'Saving to gallery',
  connectionLost: 'Interrupted',
  formatConverting: (format: string) => `Converting to ${format}`,
  formatRetry: (seconds: number) => `Retrying in ${seconds} s`,
  formatByteProgress: (doneAmount: string, totalSize: string) =>
    `${doneAmount} of ${totalSize}`,
  formatTimeLeft,
  cancelTitle: 'Cancel this download?',
  formatCancelBody: (title: string) =>
    `“${title}” leaves the queue, and its progress is lost.`,
  confirmCancel: 'Cancel download',
  keep: 'Keep it',
};

export const HISTORY_TEXTS = {
  emptyTitle: 'Nothing saved yet',
  emptyBody: 'Finished downloads are listed here, ready to open and share.',
  search: 'Search history',
  clearSearch: 'Clear search',
  filter: 'Filter',
  filters: { all: 'All', video: 'Video', audio: 'Audio', failed: 'Failed' },
  noMatchTitle: 'No matches',
  noMatchBody: 'Try another word or filter.',
  showAll: 'Show everything',
  today: 'Today',
  yesterday: 'Yesterday',
  gestureHint: 'Swipe to remove · Hold for more',
  more: 'More',
  remove: 'Remove',
  removeEntry: 'Remove from history',
  removed: 'Removed from history',
  undo: 'Undo',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  fileRemovedHint:
    'It is no longer in your gallery. Copy its link to save it again.',
  retrying: 'Back in the queue',
  view: 'View',
  clear: 'Clear history',
  clearTitle: 'Clear history?',
  clearBody:
    'Saved files stay in your gallery. Failed downloads are discarded.',
  confirmClear: 'Clear',
};

export const SETTINGS_TEXTS = {
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  defaults: 'Defaults',
  videoQuality: 'Video quality',
  videoQualityHint: "If a clip doesn't have it, the next lower one is picked.",
  heightNotes: {
    2160: '4K',
    1440: 'Quad HD',
    1080: 'Full HD',
    720: 'HD',
    480: 'Standard',
    360: 'Smallest files',
  },
  audioFormat: 'Audio format',
  audioFormatHint: 'Picked when a link has no video.',
  audioNotes: { mp3: 'Plays everywhere', m4a: 'Keeps the original sound' },
  downloads: 'Downloads',
  wifiOnly: 'Wi-Fi only downloads',
  parallel: 'Parallel downloads',
  notifications: 'Notifications',
  notificationsDenied: 'Notifications are turned off',
  notificationsDeniedHint: "Allow them in your phone's settings.",
  about: 'About Amberclip',
};

export const ABOUT_TEXTS = {
  title: 'About',
  formatVersion: (version: string) => `Version ${version}`,
  privacyTitle: 'Private by design',
  privacyBody:
    'No account, no analytics. Your links and history stay on this phone.',
  licences: 'Open-source licences',
  ffmpegNotice:
    'Amberclip uses FFmpeg and LAME under the GNU Lesser General Public License.',
  contactSupport: 'Contact support',
  formatMailSubject: (version: string) => `Amberclip ${version} support`,
  noMailAppTitle: 'No mail app found',
  formatNoMailAppBody: (address: string) => `Write to us at ${address}`,
  copy: 'Copy',
  close: 'Close',
  addressCopied: 'Address copied',
};
