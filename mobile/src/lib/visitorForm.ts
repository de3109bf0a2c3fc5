import { object, string } from 'yup';

import type { MessageKey } from '@/i18n/translations';
import type { Schemas } from '@/types/api';

import {
  getLocalDate,
  getLocalTime,
  toInstant,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './buildingTime';

type Contact = Schemas['VisitorContact'];

export const maxBookingVisitorCount = 100;

interface ContactFormValues {
  name: string;
  company: string;
  email: string;
}

export interface VisitFormValues extends ContactFormValues {
  date: LocalDate;
  time: LocalTime;
}

export interface WalkInFormValues extends ContactFormValues {
  host?: Schemas['VisitorHost'];
  hostSearchText: string;
}

const emailInvalidKey: MessageKey = 'visitors.form.emailInvalid';

export const contactSchema = object({
  name: string()
    .trim()
    .required('visitors.form.nameRequired' satisfies MessageKey),
  email: string()
    .trim()
    .email(emailInvalidKey)
    .matches(/@.+\../, { message: emailInvalidKey, excludeEmptyString: true }),
});

/** Without a host the manager becomes the host, which a typed name shows not to be the intent. */
export const walkInSchema = contactSchema.shape({
  hostSearchText: string()
    .trim()
    .when('host', ([host], schema) =>
      host ? schema : schema.max(0, 'visitors.walkIn.hostNotSelected' satisfies MessageKey),
    ),
});

export function toContactFormValues({
  name = '',
  company = '',
  email = '',
}: Partial<Contact>): ContactFormValues {
  return { name, company, email };
}

export function toContact({ name, company, email }: ContactFormValues): Required<Contact> {
  return { name: name.trim(), company: company.trim(), email: email.trim() };
}

export function toVisitFormValues(
  contact: Partial<Contact>,
  expectedAt: Instant,
  timeZone: string,
): VisitFormValues {
  return {
    ...toContactFormValues(contact),
    date: getLocalDate(expectedAt, timeZone),
    time: getLocalTime(expectedAt, timeZone),
  };
}

export function toVisitorRequest(values: VisitFormValues, timeZone: string): Schemas['VisitorRequest'] {
  return { ...toContact(values), expectedAt: toInstant(values.date, values.time, timeZone).toISOString() };
}

/** Equal for two entries of one person, as the server's list of contacts defines it. */
export function getContactKey({ name, company, email }: Contact): string {
  return JSON.stringify([name, email || company || '']).toLowerCase();
}
