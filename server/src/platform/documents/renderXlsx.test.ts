import {read} from '@e965/xlsx';
import {expect, test} from 'vitest';
import {renderXlsx} from './renderXlsx.ts';

test.each(['_x0041_', 'a_x0041_x0042_b', '_x005F_', '_x0041\u0001'])(
  '%j reads back unchanged',
  text => {
    const {Sheets} = read(renderXlsx([{name: 'Notes', rows: [[text]]}]));

    expect(Sheets.Notes.A1.v).toBe(text);
  },
);
