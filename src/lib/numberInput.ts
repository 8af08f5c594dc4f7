/** Reads typed numbers. Keypads differ in their decimal mark, so a point and a comma both count. */
import { z } from 'zod';

import { formatNumber } from './formatting';

export interface NumberRules {
  /** Whole numbers may group their thousands: `1,000`, `1.000` and `1 000` are all 1000. */
  isInteger?: boolean;
  isRequired?: boolean;
  min?: number;
  max?: number;
  unit?: string;
}

/** Both are `null` for an empty optional field. `error` is worded for the user. */
export interface ParsedNumber {
  value: number | null;
  error: string | null;
}

export const MAX_NUMBER_INPUT_LENGTH = 20;

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}([.,\s]\d{3})+$/;
/** `1,250` and `1.000` are thousands to some users and decimals to others. */
const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2}(,\d{3}|\.000)$/;

function normalizeInput(text: string): string {
  return text.trim().replace('\u2212', '-');
}

/** For values that never reach a thousand, such as degrees. `null` if `text` is not a number. */
export function parseDecimal(text: string): number | null {
  const input = normalizeInput(text);
  return DECIMAL_PATTERN.test(input) ? Number(input.replace(',', '.')) : null;
}

function removeGrouping(input: string): string {
  return input.replace(/[.,\s]/g, '');
}

function describeAmbiguity(input: string, { unit }: NumberRules): string {
  const suffix = unit ? ` ${unit}` : '';
  return `Do you mean ${parseDecimal(input)}${suffix} or ${removeGrouping(input)}${suffix}? Type it that way.`;
}

function describeRange({ min, max, unit }: NumberRules): string {
  const [minText, maxText] = [min, max].map((limit) =>
    limit === undefined ? '' : formatNumber(limit, 6),
  );
  const suffix = unit ? ` ${unit}` : '';
  if (minText && maxText) {
    return `Enter ${minText} to ${maxText}${suffix}`;
  }
  return minText ? `Enter at least ${minText}${suffix}` : `Enter at most ${maxText}${suffix}`;
}

export function parseNumberInput(text: string, rules: NumberRules = {}): ParsedNumber {
  const { isInteger = false, isRequired = false, min = -Infinity, max = Infinity } = rules;
  const input = normalizeInput(text);
  if (input === '') {
    return { value: null, error: isRequired ? 'Enter a number' : null };
  }
  if (!isInteger && AMBIGUOUS_PATTERN.test(input)) {
    return { value: null, error: describeAmbiguity(input, rules) };
  }
  const isGrouped = isInteger && GROUPED_PATTERN.test(input);
  const value = parseDecimal(isGrouped ? removeGrouping(input) : input);
  if (value === null) {
    return { value: null, error: 'Enter a number' };
  }
  if (isInteger && !Number.isInteger(value)) {
    return { value: null, error: 'Enter a whole number' };
  }
  if (value < min || value > max) {
    return { value: null, error: describeRange(rules) };
  }
  return { value, error: null };
}

/** A form field that takes the typed text and gives the number, or `null` when it is empty. */
export function createNumberInputSchema(rules: NumberRules): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseNumberInput(text, rules);
    if (error !== null) {
      context.addIssue({ code: 'custom', message: error });
    }
    return value;
  });
}

/** The text that `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : String(value);
}
