import { cleanText } from '../text.js';
import {
  MAX_PARSED_LENGTH,
  buildSchedule,
  buildUnknownSchedule,
} from './build-schedule.js';
import { arrangeLabels } from './japanese/arrange-labels.js';
import { parseClosedDays } from './japanese/closed-days.js';
import { joinTimeRanges } from './japanese/join-time-ranges.js';
import { readRules } from './japanese/read-rules.js';
import {
  hasIrregularClosure,
  hasRemarks,
  removeFillers,
  removeLastOrders,
  removeRemarks,
} from './japanese/remarks.js';
import { resolveWeek } from './japanese/resolve-week.js';
import { tokenizeText } from './japanese/tokens.js';
import { isOsmSyntax, parseOsmHours } from './osm-hours.js';

/** Each step maps tokens to tokens, and leaves those that it does not understand. */
const REWRITE_STEPS = [
  removeFillers,
  joinTimeRanges,
  removeLastOrders,
  arrangeLabels,
  removeRemarks,
];

/** Parses the 営業時間 and 定休日 text of a store into a Schedule. Either may be empty. */
export function parseJapaneseSchedule({ hoursText, closedDaysText }) {
  const sourceText = cleanText(hoursText);
  const closures = parseClosedDays(cleanText(closedDaysText));
  if (closures.invalidatesHours || sourceText.length > MAX_PARSED_LENGTH) {
    return buildUnknownSchedule(sourceText, closures);
  }
  const parseHours = isOsmSyntax(sourceText) ? parseOsmHours : parseFreeText;
  return buildSchedule(sourceText, parseHours(sourceText), closures);
}

function parseFreeText(text) {
  const tokens = tokenizeText(text);
  const rules = readRules(
    REWRITE_STEPS.reduce((result, step) => step(result), tokens),
  );
  const week = rules && resolveWeek(rules);
  return (
    week && {
      week,
      irregular: hasIrregularClosure(tokens),
      hasRemarks: hasRemarks(tokens),
    }
  );
}
