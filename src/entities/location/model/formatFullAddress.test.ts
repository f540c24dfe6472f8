import {formatFullAddress} from './formatFullAddress';

test.each(['9 Calle Sol', '9 Calle Sol 00901'])(
  'the full address of %j has its postal code once',
  addressText => {
    expect(formatFullAddress({addressText, postalCode: '00901'})).toBe(
      '9 Calle Sol 00901',
    );
  },
);
