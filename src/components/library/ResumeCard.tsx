import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoveredGuide } from '@/services/guides';
import { Glyph } from '../ui/Glyph';
import { useLook } from '../ui/look';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { GuideCover } from './GuideCover';
import { useGuideFacts } from './GuideRow';

export function ResumeCard({ guide }: { guide: CoveredGuide }): ReactNode {
    const { tw } = useLook();
    const facts = useGuideFacts(guide);
    return (
        <Tap
            label={`Continue editing ${guide.title}`}
            onPress={() => router.navigate(`/guide/${guide.id}`)}
            style={tw`mx-4 mt-1 flex-row items-center gap-3 rounded-2xl bg-fill p-3`}>
            <GuideCover step={guide.cover} />
            <View style={tw`flex-1 gap-1`}>
                <Words variant="tag" tone="accent">
                    Continue editing
                </Words>
                <Words variant="title" numberOfLines={2}>
                    {guide.title}
                </Words>
                <Words variant="meta" tone="muted">
                    {facts}
                </Words>
            </View>
            <Glyph name="chevron-forward" size={20} tone="muted" />
        </Tap>
    );
}
