import { ApiError } from '@/services/apiError';

import { getErrorMessage } from './errorMessage';

describe('getErrorMessage', () => {
  it('translates the code of an API error', () => {
    expect(getErrorMessage(new ApiError('booking_conflict'))).toBe('Just taken, pick another time');
  });

  it('gives a general message for a code without a translation', () => {
    expect(getErrorMessage(new ApiError('method_not_allowed'))).toBe(
      'Something went wrong. Please try again.',
    );
  });

  it('hides the text of any other error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Please try again.');
  });
});
