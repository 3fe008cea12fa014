export const DISCLAIMER =
  'Wear-off estimates are for your personal records only. They are not medical advice, diagnosis or dosing guidance.';

export const SHORT_DISCLAIMER = 'Estimates for your own records, not medical advice.';
