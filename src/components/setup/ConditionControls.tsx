import { GAME_METADATA, LEVELS, type Level } from '../../constants/games';
import { GAME_DEFINITIONS } from '../../games/definitions';
import type { Condition, OptionField } from '../../games/types';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ThemedText } from '../ui/ThemedText';
import { LevelSuggestion } from './LevelSuggestion';
import { OptionControl } from './OptionControl';

const LEVEL_SEGMENTS = LEVELS.map((level) => ({ value: level, label: String(level) }));

/** An option that changes the rule comes first, next to the rule and its example. */
function isRuleOption({ key }: OptionField): boolean {
  return key === 'stepsBack';
}

interface ConditionControlsProps {
  condition: Condition;
  onChange(condition: Condition): void;
}

export function ConditionControls({ condition, onChange }: ConditionControlsProps) {
  const { gameId, level, options } = condition;
  const { optionFields } = GAME_DEFINITIONS[gameId];

  function setLevel(newLevel: Level) {
    onChange({ ...condition, level: newLevel });
  }

  function renderOption(field: OptionField) {
    return (
      <OptionControl
        key={field.key}
        field={field}
        value={options[field.key]}
        onChange={(value) =>
          onChange({ ...condition, options: { ...options, [field.key]: value } })
        }
      />
    );
  }

  return (
    <>
      {optionFields.filter(isRuleOption).map(renderOption)}
      <Section title="Level">
        <SegmentedControl
          label="Level"
          segments={LEVEL_SEGMENTS}
          value={level}
          onChange={setLevel}
        />
        <ThemedText variant="caption" color="textSecondary">
          {GAME_METADATA[gameId].levelDescriptions[level]}
        </ThemedText>
        <LevelSuggestion condition={condition} onAccept={setLevel} />
      </Section>
      {optionFields.filter((field) => !isRuleOption(field)).map(renderOption)}
    </>
  );
}
