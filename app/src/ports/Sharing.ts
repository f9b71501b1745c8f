export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Opens the share sheet. Where there is none, it copies the text and resolves to `copied`. */
  shareText(text: string): Promise<'shared' | 'copied'>;
}
