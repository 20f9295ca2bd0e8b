// Jest shares no state between test files, so the suites that read the same sample run in this one.
import './suites/combination';
import './suites/contract';
import './suites/exactChance';
import './suites/likelihood';
import './suites/mostLikely';
import './suites/strategyComparison';
import './suites/treeLayout';
import './suites/wording';
