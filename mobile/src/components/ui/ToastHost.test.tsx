import { act, render, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toastStore';

import { ToastHost } from './ToastHost';
import { useMaxToastClearance, useToastClearance } from './useToastClearance';

it('dismisses a toast when the language changes', async () => {
  showToast({ message: 'Fjord is booked' });
  render(
    <I18nextProvider i18n={i18n}>
      <ToastHost />
    </I18nextProvider>,
  );
  expect(screen.getByText('Fjord is booked')).toBeOnTheScreen();

  await act(() => i18n.changeLanguage('de'));

  expect(screen.queryByText('Fjord is booked')).toBeNull();
});

it('clears only the tab bar once a taller sheet has closed', () => {
  const clearance = renderHook(useMaxToastClearance);
  renderHook(() => useToastClearance(88));
  const sheet = renderHook(() => useToastClearance(400));
  expect(clearance.result.current).toBe(400);

  sheet.unmount();

  expect(clearance.result.current).toBe(88);
});
