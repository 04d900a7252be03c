import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChildFields } from '../../components/child/ChildFields';
import { PhotoChooser } from '../../components/child/PhotoChooser';
import { ChoiceField } from '../../components/form/ChoiceField';
import { StepPage } from './StepPage';
import type { Pairing } from './usePairing';

export function ChildStep({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation();
  const { form } = pairing.child;
  const next = () => void pairing.confirmChild();
  return (
    <StepPage
      step={2}
      onBack={() => pairing.goTo('label')}
      footer={<Button label={t('common.continue')} onPress={next} />}
    >
      <AppText heading aria-level={2} variant="title">
        {t('pairing.child.heading')}
      </AppText>
      <PhotoChooser
        name={form.values.childName}
        photo={pairing.photo}
        onChange={pairing.setPhoto}
      />
      <FormikProvider value={form}>
        <ChildFields onDone={next} />
        {pairing.families.length > 1 && (
          <ChoiceField
            name="familyId"
            label={t('pairing.child.family')}
            options={pairing.families.map(family => ({
              value: family.familyId,
              label: family.familyName,
            }))}
          />
        )}
      </FormikProvider>
    </StepPage>
  );
}
