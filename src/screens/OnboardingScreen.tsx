import { getLocales } from 'expo-localization';
import { type ReactElement, useCallback, useState } from 'react';

import type { TemperatureUnit } from '../api/generated';
import { DisplayNameForm } from '../components/account/DisplayNameForm';
import { PageIntroduction } from '../components/account/PageIntroduction';
import { Screen } from '../components/common/Screen';
import { BodyPhotoStep } from '../components/onboarding/BodyPhotoStep';
import { LocationStep } from '../components/onboarding/LocationStep';
import { StepHeader } from '../components/onboarding/StepHeader';
import { UnitStep } from '../components/onboarding/UnitStep';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useSignOut } from '../queries/account';
import { useUpdateProfile } from '../queries/profile';

const STEPS = ['name', 'location', 'unit', 'bodyPhoto'] as const;

export function OnboardingScreen(): ReactElement {
  const [locale] = getLocales();
  const [stepIndex, setStepIndex] = useState(0);
  const [unit, setUnit] = useState<TemperatureUnit>(
    locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  );
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const step = STEPS[stepIndex];

  const showPreviousStep = useCallback(() => setStepIndex((index) => index - 1), []);
  useAndroidBack(stepIndex > 0, showPreviousStep);

  const showNextStep = (): void => setStepIndex(stepIndex + 1);

  function finishOnboarding(): void {
    const currency = locale.currencyCode ?? undefined;
    updateProfile.mutate({ temp_unit: unit, currency, is_onboarded: true });
  }

  return (
    <Screen>
      <StepHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => (stepIndex > 0 ? showPreviousStep() : signOut.mutate())}
        onSkip={step === 'location' ? showNextStep : undefined}
      />
      {step === 'name' && (
        <DisplayNameForm submitLabel="Continue" onSaved={showNextStep}>
          <PageIntroduction
            illustration="closet"
            title="What should we call you?"
            message="It’s only for your profile. Posts never show your name."
          />
        </DisplayNameForm>
      )}
      {step === 'location' && <LocationStep onNext={showNextStep} />}
      {step === 'unit' && <UnitStep unit={unit} onChange={setUnit} onNext={showNextStep} />}
      {step === 'bodyPhoto' && (
        <BodyPhotoStep
          isSaving={updateProfile.isPending}
          error={updateProfile.error}
          onFinish={finishOnboarding}
        />
      )}
    </Screen>
  );
}
