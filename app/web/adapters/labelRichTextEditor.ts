export function labelRichTextEditor(containerId: string, label: string): () => void {
  const container = document.getElementById(containerId);
  if (!container) throw new Error(`No element has the id "${containerId}"`);

  function setAttributes() {
    const editable = container?.querySelector('[contenteditable]');
    if (!editable || (editable.role === 'textbox' && editable.ariaLabel === label)) return;
    editable.role = 'textbox';
    editable.ariaMultiLine = 'true';
    editable.ariaLabel = label;
  }

  // The editor creates its element after it mounts, and removes the role when its options change.
  const observer = new MutationObserver(setAttributes);
  observer.observe(container, { subtree: true, childList: true, attributeFilter: ['role'] });
  setAttributes();
  return () => observer.disconnect();
}
