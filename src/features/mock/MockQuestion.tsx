import type { ReactElement } from 'react';

import { Body } from '@/components/Screen';
import { QuestionView } from '@/components/answers/QuestionView';
import { readEntry } from '@/domain/entry';
import type { Question } from '@/domain/question';

interface MockQuestionProps {
  question: Question;
  sessionId: string;
  entry: string;
  onChange: (entry: string) => void;
  onNext: () => void;
}

/** One question of the paper, with no feedback. Key it by the question. */
export function MockQuestion({ question, sessionId, entry, onChange, onNext }: MockQuestionProps): ReactElement {
  const { problem } = readEntry(question, entry);
  return (
    <Body>
      <QuestionView
        question={question}
        sessionId={sessionId}
        entry={entry}
        // A blank is allowed here. Anything else that would count as one is pointed out.
        problem={problem === 'empty' ? undefined : problem}
        onChange={onChange}
        onSubmit={problem && problem !== 'empty' ? undefined : onNext}
      />
    </Body>
  );
}
