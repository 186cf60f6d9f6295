import { type ReactElement, useCallback, useState } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { OutfitCanvasStep } from './OutfitCanvasStep';
import { OutfitNameStep } from './OutfitNameStep';
import { type OutfitFormOptions, useOutfitForm } from './useOutfitForm';

type Props = OutfitFormOptions & { title: string };

/** Has two steps, because a small screen cannot hold the canvas and the keyboard together. */
export function OutfitBuilder({ title, ...options }: Props): ReactElement {
  const outfitForm = useOutfitForm(options);
  const [step, setStep] = useState<'canvas' | 'name'>('canvas');
  const showCanvas = useCallback(() => setStep('canvas'), []);
  useAndroidBack(step === 'name', showCanvas);

  return step === 'canvas' ? (
    <OutfitCanvasStep title={title} outfitForm={outfitForm} onNext={() => setStep('name')} />
  ) : (
    <OutfitNameStep title={title} outfitForm={outfitForm} onBack={showCanvas} />
  );
}
