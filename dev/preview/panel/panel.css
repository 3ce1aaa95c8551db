@import '../fonts.css';

:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter-Medium,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
h1 {
  font:
    24px/32px Manrope-Bold,
    sans-serif;
  letter-spacing: -0.4px;
}
h2 {
  margin: 0 4px 8px;
  color: var(--textSecondary);
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.page {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 16px 24px;
}

.phone {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 54px;
  background: var(--media);
  box-shadow:
    0 0 0 2px var(--border),
    0 16px 48px var(--shadow);

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 44px;
    background: var(--background);
  }

  /* The camera cutout and the home bar, which lie in the app's safe area insets. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 999px;
    pointer-events: none;
  }
  &::before {
    top: 21px;
    width: 104px;
    height: 28px;
    background: var(--media);
  }
  &::after {
    bottom: 18px;
    width: 132px;
    height: 5px;
    background: var(--outline);
  }
}

.panel {
  display: flex;
  flex: 0 1 880px;
  flex-direction: column;
  gap: 16px;
  min-width: 360px;
  height: 864px;
  > header {
    flex: none;
    padding: 8px 4px 4px;
  }
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px;
  min-height: 0;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

@media (max-width: 1240px) {
  .columns {
    display: flex;
    flex-direction: column;
    overflow-y: auto;
  }
  .column {
    flex: none;
  }
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  > * + * {
    border-top: 1px solid var(--border);
  }
  audio,
  video {
    display: block;
    width: calc(100% - 28px);
    max-height: 240px;
    margin: 0 14px 14px;
    border-radius: 8px;
  }
  video {
    aspect-ratio: 16 / 9;
    background: var(--media);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 14px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.caption {
  color: var(--textSecondary);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.warning {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--errorSurface);
  color: var(--error);
}

button {
  flex: none;
  height: 30px;
  padding: 0 12px;
  border: 0;
  border-radius: 999px;
  background: var(--surfaceRaised);
  color: inherit;
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
  &:hover {
    background: var(--accentSurface);
    color: var(--accentText);
  }
  &:active {
    opacity: 0.7;
  }
  &.primary,
  &[aria-pressed='true'] {
    background: var(--accent);
    color: var(--onAccent);
  }
}

.choices {
  display: flex;
  border-radius: 999px;
  background: var(--surfaceRaised);
  button {
    padding: 0 10px;
  }
}

input {
  height: 36px;
  border: 0;
  background: none;
  color: inherit;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  &::placeholder {
    color: var(--textSecondary);
  }
}

progress {
  display: block;
  width: 100%;
  accent-color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}
