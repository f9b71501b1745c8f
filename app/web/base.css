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

/* The focus ring lies inside its control, so that no panel clips it. */
:focus-visible {
  --focus-color: #2f7de1;
  outline: 2px solid var(--focus-color) !important;
  outline-offset: -2px;
}

/* The rich-text editor's padding lies outside its editable element, so the ring moves out to clear the text. */
[contenteditable]:focus-visible {
  outline-offset: 10px;
}

/* A second, white ring shows on filled controls. Both are drawn above the control's children. */
:is(button, div[role]):not([contenteditable]):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px var(--focus-color),
    inset 0 0 0 4px white;
  pointer-events: none;
}

/* A screen's title takes the focus when the screen opens, but it is not a control. */
h1:focus-visible {
  outline: none !important;
}

div:has(> [data-row-index]) {
  reading-flow: source-order;
}

[data-row-index] {
  reading-order: attr(data-row-index type(<integer>));
}
