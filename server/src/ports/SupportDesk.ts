/** The priority support contact of the Enterprise plan. */
export interface SupportDesk {
  email: string;
  /** In E.164 form. */
  phone: string | null;
}
