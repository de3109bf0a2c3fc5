import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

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

export interface ContactFormValues {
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

export function createContactSchema(t: TFunction): ObjectSchema<Pick<Contact, 'name' | 'email'>> {
  return object({
    name: string().trim().required(t('visitors.form.nameRequired')),
    email: string()
      .trim()
      .email(t('visitors.form.emailInvalid'))
      .matches(/@.+\../, { message: t('visitors.form.emailInvalid'), excludeEmptyString: true }),
  });
}

/** Without a host the manager becomes the host, which a typed name shows not to be the intent. */
export function createWalkInSchema(t: TFunction): ObjectSchema<Pick<Contact, 'name' | 'email'>> {
  return createContactSchema(t).shape({
    hostSearchText: string()
      .trim()
      .when('host', ([host], schema) =>
        host ? schema : schema.max(0, t('visitors.walkIn.hostNotSelected')),
      ),
  });
}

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
