@import '@fontsource/mukta/400.css';
@import '@fontsource/mukta/600.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* The picture viewer handles pinching and dragging itself. */
#zoomable-view {
  touch-action: none;
  user-select: none;
}
