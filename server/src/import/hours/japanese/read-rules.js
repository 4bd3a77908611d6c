import {
  compilePattern,
  filterByType,
  findMatches,
  hasType,
  matchesPattern,
} from './tokens.js';
import { TYPE_GROUPS } from './vocabulary.js';

/** What a rule's times describe, by the type of its service label. */
const SCOPES_BY_SERVICE = {
  dineIn: 'store',
  meal: 'meal',
  period: 'meal',
  offPremises: 'offPremises',
};

const TOKEN_RULE_TYPES = ['closure', 'gap', 'change'];

const SERVICES = '(service separator{0,3}){1,3}';
const DAYS = 'days only? separator{0,3}';
const RANGES = `(range ((comma | sentenceEnd){0,3} range)*
  | bracketOpen range (comma? range){0,3} bracketClose)`;
const MEAL_RANGES = `((meal | period) separator{0,3}){1,3} ${RANGES}`;
const OPEN_TIME = '(time (opens | from opens? | dash) | opens time)';
const CLOSE_TIME = '(dash time until? | time (until | closes) | closes time)';
const OPEN_TIME_PATTERN = compilePattern(OPEN_TIME);

/** Matches one statement, or else one token, so that the matches cover the whole text. */
const STATEMENT = compilePattern(
  `${DAYS} ${MEAL_RANGES} (separator{0,3} ${MEAL_RANGES})*
  | (${DAYS} (${SERVICES})? | ${SERVICES} (${DAYS})?)? ${RANGES}
  | (${DAYS})? (${OPEN_TIME} | ${CLOSE_TIME})
  | .`,
);

/**
 * Groups rewritten tokens into rules. Returns null if any token is left over. A rule is one of:
 * - `{type: 'hours', label, intervals, scope, isScopeInherited}`, without `label` for every day
 * - `{type: 'openTime' | 'closeTime', label, timeText}`, which changes one end of earlier hours
 * - a `closure`, `gap` or `change` token
 */
export function readRules(tokens) {
  const rules = [];
  // A service label may also cover the statements after it, up to the end of its bracket.
  const scopeStack = ['store'];
  for (const statement of findMatches(tokens, STATEMENT)) {
    const [{ type }] = statement;
    if (hasType(statement, 'range')) {
      const rule = readHoursRule(statement, scopeStack.pop());
      scopeStack.push(rule.scope);
      rules.push(rule);
    } else if (statement.length > 1 || TOKEN_RULE_TYPES.includes(type)) {
      const rule =
        statement.length > 1 ? readTimeRule(statement) : statement[0];
      // In "ランチ 11:00~14:00(土日休み)", the exception may apply to the service alone.
      if (scopeStack.at(-1) !== 'store' && !rule.namesStore) {
        return null;
      }
      rules.push(rule);
    } else if (type === 'bracketOpen') {
      scopeStack.push(scopeStack.at(-1));
    } else if (type === 'bracketClose' && scopeStack.length > 1) {
      scopeStack.pop();
    } else if (!TYPE_GROUPS.separator.includes(type)) {
      return null;
    }
  }
  return rules;
}

function findLabel(statement) {
  return filterByType(statement, 'days')[0]?.label;
}

function readHoursRule(statement, inheritedScope) {
  const service = filterByType(statement, ...TYPE_GROUPS.service).at(-1);
  const serviceType = hasType(statement, 'offPremises')
    ? 'offPremises'
    : service?.type;
  return {
    type: 'hours',
    label: findLabel(statement),
    intervals: filterByType(statement, 'range').map(range => range.interval),
    scope: SCOPES_BY_SERVICE[serviceType] ?? inheritedScope,
    isScopeInherited: !service,
  };
}

function readTimeRule(statement) {
  return {
    type: matchesPattern(statement, OPEN_TIME_PATTERN)
      ? 'openTime'
      : 'closeTime',
    label: findLabel(statement),
    timeText: filterByType(statement, 'time')[0].text,
  };
}
