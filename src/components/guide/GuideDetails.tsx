import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEXT_LIMITS, type Guide } from '@/core/guide/model';
import { tidyLine } from '@/core/text';
import { useTypedText } from '@/hooks/useTypedText';
import { changeGuide } from '@/services/guides';
import { Field } from '../ui/Field';
import { useLook } from '../ui/look';

export function GuideDetails({ guide }: { guide: Guide }): ReactNode {
    const { tw } = useLook();
    // A guide always has a title, so one that is typed away comes back.
    const title = useTypedText(
        guide.title,
        async (typed, before) =>
            (await changeGuide(guide.id, { title: tidyLine(typed) || before })).title,
    );
    const description = useTypedText(
        guide.description,
        async (typed) => (await changeGuide(guide.id, { description: typed })).description,
    );
    return (
        <View style={tw`gap-3 px-4 pt-1`}>
            <Field label="Title" limit={TEXT_LIMITS.title} returnKeyType="done" {...title} />
            <Field
                multiline
                label="Description"
                placeholder="What will people learn?"
                limit={TEXT_LIMITS.description}
                style={tw`max-h-40`}
                {...description}
            />
        </View>
    );
}
