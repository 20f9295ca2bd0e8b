// Jest shares no state between test files, so the suites that read the same sample run in this one.
import './suites/disclosure';
import './suites/figures';
import './suites/plans';
import './suites/questions';
