import type { ErrorBody } from '@dockbeam/core/api/errors';
import { errors } from '../locales/en/errors';
import { ApiError } from './handheld/api/api-error';
import { i18n } from './i18n';

const hasTranslation = (code: string): code is keyof typeof errors => Object.hasOwn(errors, code);

/** Returns the translation of `code`. Without one, as for an ERP rejection, returns `message`. */
export const describeRefusal = ({ code, message }: ErrorBody) =>
  hasTranslation(code) ? i18n.t(`errors.${code}`, { message }) : message;

export const describeError = (error: unknown) =>
  error instanceof ApiError ? describeRefusal(error) : i18n.t('errors.device');
