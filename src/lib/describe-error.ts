import type { ErrorBody } from '@dockbeam/core/api/errors';
import { errors } from '../locales/en/errors';
import { ApiError } from './handheld/api/api-error';
import { i18n } from './i18n';

const hasWords = (code: string): code is keyof typeof errors => Object.hasOwn(errors, code);

/** Codes without words of ours, such as the ERP's rejections, are told in the text that came with them. */
export const describeRefusal = ({ code, message }: ErrorBody) => (hasWords(code) ? i18n.t(`errors.${code}`) : message);

export const describeError = (error: unknown) =>
  error instanceof ApiError ? describeRefusal(error) : i18n.t('errors.device');
