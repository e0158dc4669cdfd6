import { withoutUserContent } from './crashReports';

test('a crash report keeps where it arose, and none of the text that it quoted', () => {
    const stacktrace = { frames: [{ function: 'saveMarkup', lineno: 12 }] };
    const report = withoutUserContent({
        type: undefined,
        message: 'Payroll',
        user: { email: 'payroll@example.test' },
        request: { url: '/search?words=Payroll' },
        breadcrumbs: [{ message: 'Tapped Payroll' }],
        extra: { title: 'Payroll' },
        exception: { values: [{ type: 'TypeError', value: 'No step in Payroll', stacktrace }] },
    });
    expect(JSON.stringify(report)).not.toMatch(/payroll/i);
    expect(report.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
