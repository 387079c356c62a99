import { useEffect, useRef, useState } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import { playHaptic } from '@/design-system';
import { type TranslationKey, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';
import { dismissToast, showToast } from '@/store/toast.store';

import {
  canConfirmEntry,
  type CheckpointVerdict,
  type CodeInput,
  confirmEntry,
  getVerdict,
  recordRefusal,
} from './checkpoint';
import { RepeatFilter } from './repeat-filter';
import { VERDICT_APPEARANCES } from './verdict-appearance';

const ENTRY_TOAST_KEY = 'entry-confirmed';

export interface VerdictStep {
  name: 'verdict';
  input: CodeInput;
  verdict: CheckpointVerdict;
  /** Why the scan could not be saved. */
  errorKey: TranslationKey | null;
}

type Step = { name: 'camera' } | { name: 'manualEntry'; initialText: string } | VerdictStep;

interface Checkpoint {
  step: Step;
  /** The camera sees only a code that already had its verdict. */
  isRepeatInView: boolean;
  handleFrame: (text: string) => void;
  openManualEntry: (initialText: string) => void;
  checkCode: (input: CodeInput) => void;
  confirmVerdict: () => void;
  closeSheet: () => void;
}

/** The Scan tab's state machine: camera or manual entry, then a verdict, then the camera again. */
export function useCheckpoint(): Checkpoint {
  const { t } = useTranslation();
  const office = useOffice();
  const [step, setRenderedStep] = useState<Step>({ name: 'camera' });
  // Frames and taps arrive faster than renders, so handlers read the step from a ref.
  const stepRef = useRef(step);
  const [isRepeatInView, setIsRepeatInView] = useState(false);
  const [repeatFilter] = useState(() => new RepeatFilter(() => setIsRepeatInView(false)));

  useEffect(() => () => repeatFilter.clear(), [repeatFilter]);

  function setStep(nextStep: Step): void {
    stepRef.current = nextStep;
    setRenderedStep(nextStep);
  }

  function showVerdict(input: CodeInput, verdict: CheckpointVerdict): void {
    let errorKey: TranslationKey | null = null;
    try {
      recordRefusal(office, verdict);
    } catch (error) {
      errorKey = getErrorMessageKey(error);
    }
    dismissToast(ENTRY_TOAST_KEY);
    playHaptic(VERDICT_APPEARANCES[verdict.status].haptic);
    setStep({ name: 'verdict', input, verdict, errorKey });
  }

  function checkCode(input: CodeInput): void {
    if (stepRef.current.name !== 'verdict') showVerdict(input, getVerdict(office, input));
  }

  function handleFrame(frameText: string): void {
    const text = frameText.trim();
    if (repeatFilter.isRepeat(text)) {
      repeatFilter.markSeen(text);
      setIsRepeatInView(true);
    } else if (stepRef.current.name === 'camera') {
      checkCode({ text, source: 'camera' });
    }
  }

  function closeSheet(): void {
    const currentStep = stepRef.current;
    if (currentStep.name === 'verdict') {
      const { input, verdict } = currentStep;
      repeatFilter.markSeen('item' in verdict ? verdict.item.code : input.text);
    }
    setStep({ name: 'camera' });
  }

  function confirmVerdict(): void {
    const currentStep = stepRef.current;
    if (currentStep.name !== 'verdict' || !canConfirmEntry(currentStep.verdict)) return;
    try {
      const verdict = confirmEntry(office, currentStep.input);
      if (!canConfirmEntry(verdict)) return showVerdict(currentStep.input, verdict);
    } catch (error) {
      playHaptic('error');
      return setStep({ ...currentStep, errorKey: getErrorMessageKey(error) });
    }
    playHaptic('confirm');
    showToast({ key: ENTRY_TOAST_KEY, tone: 'success', message: t('scanning.entryConfirmed') });
    closeSheet();
  }

  return {
    step,
    isRepeatInView,
    handleFrame,
    openManualEntry: (initialText) => setStep({ name: 'manualEntry', initialText }),
    checkCode,
    confirmVerdict,
    closeSheet,
  };
}
