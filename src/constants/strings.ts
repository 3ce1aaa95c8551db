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
    hint: 'Ask its owner for an unprotected copy.',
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
