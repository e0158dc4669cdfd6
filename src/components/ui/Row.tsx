import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { useLook } from './look';
import { Tap, type TapProps } from './Tap';
import { Words, type Tone } from './Words';

interface Content {
    label: string;
    detail?: string;
    icon?: GlyphName;
    tone?: Tone;
    trailing?: ReactNode;
}

const ROW = 'flex-row items-center gap-4 px-5 py-3.5 min-h-14';

function RowContent({ label, detail, icon, tone, trailing }: Content): ReactNode {
    const { tw } = useLook();
    return (
        <>
            {icon && <Glyph name={icon} tone={tone} />}
            <View style={tw`flex-1`}>
                <Words tone={tone}>{label}</Words>
                {detail ? (
                    <Words variant="secondary" tone="muted">
                        {detail}
                    </Words>
                ) : null}
            </View>
            {trailing}
        </>
    );
}

type RowProps = Content & Partial<Omit<TapProps, 'children'>>;

/** An icon, a label and a second line. With `onPress` it is a button. */
export function Row({
    label,
    detail,
    icon,
    tone,
    trailing,
    onPress,
    style,
    ...tap
}: RowProps): ReactNode {
    const { tw } = useLook();
    const content = <RowContent {...{ label, detail, icon, tone, trailing }} />;
    if (!onPress) return <View style={[tw`${ROW}`, style]}>{content}</View>;
    return (
        <Tap
            label={label}
            accessibilityHint={detail}
            onPress={onPress}
            style={[tw`${ROW}`, style]}
            {...tap}>
            {content}
        </Tap>
    );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
    const { tw } = useLook();
    const track = value ? 'items-end bg-brand' : 'bg-gray-500';
    return (
        <Row
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View style={tw`w-12 rounded-full p-0.5 ${track}`}>
                    <View style={tw`h-6 w-6 rounded-full bg-white`} />
                </View>
            }
            {...row}
        />
    );
}

export function GroupLabel({ children }: { children: string }): ReactNode {
    const { tw } = useLook();
    return (
        <Words
            role="heading"
            variant="tag"
            tone="muted"
            style={tw`px-5 pb-1 pt-6 uppercase tracking-wide`}>
            {children}
        </Words>
    );
}
