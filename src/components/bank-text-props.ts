import type { TypeSize } from '@/theme';

export interface BankTextProps {
  /** Japanese text, with reading marks such as ｜執権《しっけん》. */
  marked: string;
  size?: TypeSize;
}

export const READING_SCALE = 0.55;
