export interface ModelFile {
  mime: string;
  bytes: Buffer;
}

/** It holds nothing that identifies the student: no name, id or file name. */
export interface FeedbackRequest {
  task: { title: string; html: string; maxMarks: number | null; files: ModelFile[] };
  work: { text: string; files: ModelFile[] };
}

export interface FeedbackDraft {
  marks: number | null;
  feedback: string;
}

export class FeedbackModelError extends Error {
  constructor(
    readonly reason: 'refused' | 'timeout' | 'tooLarge' | 'unavailable',
    options?: ErrorOptions,
  ) {
    super(`The model returned no draft: ${reason}`, options);
  }
}

/** A language model that drafts marks and feedback for a tutor to edit. */
export interface FeedbackModel {
  /** Rejects with a `FeedbackModelError`. The draft is untrusted: its marks may be out of range. */
  draftFeedback(request: FeedbackRequest): Promise<FeedbackDraft>;
}
