import { act, render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n/i18n';

import { FormTextField } from './FormTextField';

it('translates a shown error when the language changes', async () => {
  render(
    <I18nextProvider i18n={i18n}>
      <Formik
        initialValues={{ password: '' }}
        initialTouched={{ password: true }}
        initialErrors={{ password: 'auth.passwordRequired' }}
        onSubmit={jest.fn()}
      >
        <FormTextField name="password" label="Password" />
      </Formik>
    </I18nextProvider>,
  );

  await act(() => i18n.changeLanguage('de'));

  expect(screen.getByRole('alert')).toHaveTextContent('Gib dein Passwort ein.');
});
