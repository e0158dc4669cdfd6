import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Step } from '@/core/guide/model';
import { StepThumbnail } from '../player/StepThumbnail';
import { DARK } from '../ui/look';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

const { tw } = DARK;
const CELL = 52;
/** How many earlier steps stay in sight. */
const LEAD = 2;

interface Props {
    steps: readonly Step[];
    current: Step;
    onVisit: (stepId: string) => unknown;
}

export function StepStrip({ steps, current, onVisit }: Props): ReactNode {
    return (
        <FlatList
            horizontal
            aria-label="Steps"
            data={steps}
            style={tw`h-20 shrink-0 grow-0`}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={tw`px-2`}
            initialScrollIndex={steps.length > 6 ? Math.max(0, current.order - LEAD) : 0}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: CELL, offset: CELL * index })}
            renderItem={({ item }) => (
                <Tap
                    label={`Go to step ${item.order + 1}`}
                    aria-current={item.id === current.id}
                    onPress={() => onVisit(item.id)}
                    style={[tw`items-center`, { width: CELL }]}>
                    <StepThumbnail
                        step={item}
                        style={tw.style(
                            'h-15 w-11 overflow-hidden rounded-lg border-2 bg-fill',
                            item.id === current.id ? 'border-accent' : 'border-fill',
                        )}
                    />
                    <Words
                        variant="tag"
                        tone={item.id === current.id ? 'accent' : 'muted'}
                        maxFontSizeMultiplier={1.2}>
                        {item.order + 1}
                    </Words>
                </Tap>
            )}
        />
    );
}
