import {includeTestFiles} from './support/jest/includeTestFiles';

includeTestFiles(`${__dirname}/acceptance`);
