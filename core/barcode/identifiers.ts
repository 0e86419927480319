/*
 * The facts in FORMATS come from the GS1 Barcode Syntax Dictionary, release 2026-01-27
 * (https://github.com/gs1/gs1-syntax-dictionary), regrouped by format and cut down to what the parser checks.
 * Copyright (c) 2020-2021 BWIPP project, (c) 2020-2021 Zint Project, (c) 2021-2025 GS1 AISBL.
 * Licensed under the Apache License, Version 2.0: see identifiers.LICENSE.
 */

/**
 * N digits; K digits ending in a check digit; D a YYMMDD date; M the same, where day 00 is the month's end;
 * X GS1's 82 text characters; Y its 39 characters; Z base64url.
 */
export type PartType = 'N' | 'K' | 'D' | 'M' | 'X' | 'Y' | 'Z';

export interface Part {
  type: PartType;
  minLength: number;
  maxLength: number;
  optional: boolean;
}

export interface Identifier {
  ai: string;
  parts: readonly Part[];
  maxLength: number;
  /** The next field may follow with no separator. Not true of every fixed-size field. */
  endsByLength: boolean;
}

/**
 * Every application identifier (AI) by the parts of its value, because a field that we ignore must still be stepped
 * over. `N6` is exactly six digits, `N..6` one to six, and `?` marks a part that may be left off.
 */
const FORMATS: Record<string, string> = {
  K18: '00 8017-8018',
  K14: '01-03',
  'X..20': '10 21-22 243 254 420 4318 7020-7022 710-717 7240 8002 8012',
  M6: '11-13 15-17',
  N2: '20 7241',
  'X..28': '235',
  'X..30': '240-241 250-251 400-401 403 4308 4319 7002 7023 8004 90',
  'N..6': '242',
  'K13 X..17?': '253',
  'K13 N..12?': '255',
  'N..8': '30 37',
  N6: `3100-3105 3110-3115 3120-3125 3130-3135 3140-3145 3150-3155 3160-3165 3200-3205 3210-3215 3220-3225
    3230-3235 3240-3245 3250-3255 3260-3265 3270-3275 3280-3285 3290-3295 3300-3305 3310-3315 3320-3325
    3330-3335 3340-3345 3350-3355 3360-3365 3370-3375 3400-3405 3410-3415 3420-3425 3430-3435 3440-3445
    3450-3455 3460-3465 3470-3475 3480-3485 3490-3495 3500-3505 3510-3515 3520-3525 3530-3535 3540-3545
    3550-3555 3560-3565 3570-3575 3600-3605 3610-3615 3620-3625 3630-3635 3640-3645 3650-3655 3660-3665
    3670-3675 3680-3685 3690-3695 3950-3955 8005`,
  'N..15': '3900-3909 3920-3929',
  'N3 N..15': '3910-3919 3930-3939',
  N4: '3940-3943 8111',
  K17: '402',
  K13: '410-417',
  'N3 X..9': '421',
  N3: '422 424 426',
  'N3 N3? N3? N3? N3?': '423 425',
  'X..3': '427 7008',
  'X..35': '4300-4301 4310-4311 4320',
  'X..70': '4302-4306 4312-4316 7257 8110 8112 8200',
  X2: '4307 4317',
  'N10 N10': '4309',
  N1: '4321-4323 7252',
  'M6 N4': '4324-4325',
  D6: '4326 7006',
  'N6 X1?': '4330-4333',
  N13: '7001',
  'D6 N4': '7003',
  'N..4': '7004',
  'X..12': '7005',
  'D6 D6?': '7007',
  'X..10': '7009 7255',
  'X..2': '7010',
  'D6 N4?': '7011',
  'N3 X..27': '7030-7039',
  'N1 X1 X1 X1': '7040',
  'X..4': '7041',
  'X2 X..28': '7230-7239',
  'X..25': '7242 8013-8014 8020',
  N8: '7250',
  'N8 N4': '7251',
  'X..40': '7253-7254 7259',
  'X..90': '7256 91-99',
  X3: '7258',
  'N4 N5 N3 N1 N1': '8001',
  'N1 K13 X..16?': '8003',
  'K14 N4': '8006 8026',
  'X..34': '8007',
  'D6 N2 N2? N2?': '8008',
  'X..50': '8009',
  'Y..30': '8010',
  'N..12': '8011',
  'N..10': '8019',
  'Z..90': '8030',
  N15: '8040-8041',
  N32: '8042',
  'N18 N..2?': '8043',
};

const ENDS_BY_LENGTH = /^(0[0-3]|1[1-35-7]|20|3[1-6]|41)/;

function toPart(notation: string): Part {
  const maxLength = Number(notation.replace(/\D/g, ''));
  return {
    type: notation[0] as PartType,
    minLength: notation.includes('..') ? 1 : maxLength,
    maxLength,
    optional: notation.endsWith('?'),
  };
}

function expandRange(range: string): string[] {
  const [first = '', last = first] = range.split('-');
  return Array.from({ length: Number(last) - Number(first) + 1 }, (_, offset) =>
    String(Number(first) + offset).padStart(first.length, '0'),
  );
}

export const IDENTIFIERS: ReadonlyMap<string, Identifier> = new Map(
  Object.entries(FORMATS).flatMap(([format, ranges]) => {
    const parts = format.split(' ').map(toPart);
    const maxLength = parts.reduce((total, part) => total + part.maxLength, 0);
    return ranges
      .split(/\s+/)
      .flatMap(expandRange)
      .map((ai) => [ai, { ai, parts, maxLength, endsByLength: ENDS_BY_LENGTH.test(ai) }] as const);
  }),
);
