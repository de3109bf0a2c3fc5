package floorplan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

type conversionCases map[string]struct{ source, expected string }

var styleCases = conversionCases{
	"class rule gives a pale floor": {
		`<style>.floor{fill:#eef}</style><rect class="floor"/>`, `<rect fill="#eef"/>`,
	},
	"rule in CDATA with a selector list": {
		`<style> <![CDATA[ .a, g > .b { stroke: red } ]]> </style><rect class="a"/><g><line class="b"/></g>`,
		`<rect stroke="red"/><g><line stroke="red"/></g>`,
	},
	"rule overrides attribute": {
		`<style>rect{fill:red}</style><rect fill="blue"/>`, `<rect fill="red"/>`,
	},
	"higher specificity wins": {
		`<style>.a{fill:red} rect{fill:blue}</style><rect class="a"/>`, `<rect fill="red"/>`,
	},
	"inline style overrides rule": {
		`<style>#a{fill:red}</style><rect id="a" style="fill:blue"/>`, `<rect fill="blue"/>`,
	},
	"important rule overrides inline style": {
		`<style>rect{fill:red !important}</style><rect style="fill:blue"/>`, `<rect fill="red"/>`,
	},
	"media query is ignored": {
		`<style>@media print{rect{fill:red}} rect{stroke:blue}</style><rect/>`, `<rect stroke="blue"/>`,
	},
	"variables are resolved": {
		`<style>svg{--wall: #123} rect{fill:var(--wall);stroke:var(--missing, red)}</style><rect/>`,
		`<rect fill="#123" stroke="red"/>`,
	},
	"unsupported value keeps the attribute": {
		`<rect fill="#fff" style="fill:light-dark(#fff, #000)"/>`, `<rect fill="#fff"/>`,
	},
	"malformed declaration is skipped": {
		`<rect style="broken;fill:red"/>`, `<rect fill="red"/>`,
	},
	"font shorthand is expanded": {
		`<text style="font:bold 12px Arial">A</text>`, `<text font-size="12px" font-weight="bold">A</text>`,
	},
	"hidden element is not displayed": {
		`<rect visibility="hidden"/>`, `<rect display="none"/>`,
	},
}

var structureCases = conversionCases{
	"draw.io label is shown once": {
		`<switch><foreignObject><div>Kitchen</div></foreignObject><text>Kitchen</text></switch>`,
		`<g><text>Kitchen</text></g>`,
	},
	"draw.io fallback notice is not shown": {
		wall + `<switch><g requiredFeatures="Extensibility"/><a><text>Text is not SVG</text></a></switch>`,
		wall + `<g><g/></g>`,
	},
	"link keeps its children": {
		`<a href="https://example.org">` + wall + `</a>`, `<g>` + wall + `</g>`,
	},
	"prefixed element is kept": {
		`<s:rect xmlns:s="http://www.w3.org/2000/svg"/>`, `<rect/>`,
	},
	"nested viewport becomes a transform": {
		`<svg x="10" y="20" width="50%" height="100" viewBox="0 0 50 50">` + wall + `</svg>`,
		`<g transform="matrix(2 0 0 2 60 20)">` + wall + `</g>`,
	},
	"symbol becomes a group": {
		`<symbol id="a" viewBox="0 0 10 10">` + wall + `</symbol><use href="#a" x="5" width="20" height="20"/>`,
		`<defs><g id="a">` + wall + `</g></defs><use href="#a" transform="matrix(2 0 0 2 5 0)"/>`,
	},
	"percentages become absolute": {
		`<rect width="100%" height="50%"/>`, `<rect width="400" height="150"/>`,
	},
	"gradient inherits its stops": {
		`<linearGradient id="a"><stop offset="1"/></linearGradient><radialGradient id="b" xlink:href="#a"/><rect fill="url('#b')"/>`,
		`<linearGradient id="a"><stop offset="1"/></linearGradient>` +
			`<radialGradient id="b"><stop offset="1"/></radialGradient><rect fill="url(#b)"/>`,
	},
	"dangling references are removed": {
		`<rect fill="url(#a)" clip-path="url(#b)"/>`, `<rect fill="none"/>`,
	},
	"text needs no entities": {
		`<text> R&amp;D ]]&gt; </text>`, `<text><![CDATA[R&D ]]]]><![CDATA[>]]></text>`,
	},
	"embedded image is kept": {
		"<image xlink:href=\"data:image/png;base64,AA\nAA\"/>", `<image href="data:image/png;base64,AAAA"/>`,
	},
}

var removalCases = conversionCases{
	"script":              {`<script>alert(1)</script>` + wall, wall},
	"event handler":       {`<rect onclick="alert(1)"/>`, `<rect/>`},
	"script link":         {`<a href="javascript:alert(1)">` + wall + `</a>`, `<g>` + wall + `</g>`},
	"animation":           {`<rect><set attributeName="href" to="https://example.org"/></rect>`, `<rect/>`},
	"linked image":        {`<image href="https://example.org/a.png"/>` + wall, wall},
	"embedded SVG image":  {`<image href="data:image/svg+xml;base64,AAAA"/>` + wall, wall},
	"external use":        {`<use href="https://example.org/a.svg#a"/>` + wall, `<g/>` + wall},
	"external paint":      {`<rect style="fill:url(https://example.org/a.svg#a)"/>`, `<rect/>`},
	"imported stylesheet": {`<style>@import url(https://example.org/a.css);</style>` + wall, wall},
	"foreign namespace":   {`<x:rect xmlns:x="urn:example"/>` + wall, wall},
}

func assertConversions(t *testing.T, testCases conversionCases) {
	t.Helper()
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			plan := sanitizeDocument(t, newDocument(testCase.source))

			assert.Equal(t, newDocument("<g>"+testCase.expected+"</g>"), plan.SVG)
		})
	}
}

func TestSanitize_InlinesStyles(t *testing.T) {
	assertConversions(t, styleCases)
}

func TestSanitize_RewritesUnsupportedStructure(t *testing.T) {
	assertConversions(t, structureCases)
}

func TestSanitize_RemovesScriptsAndExternalReferences(t *testing.T) {
	assertConversions(t, removalCases)
}

func TestSanitize_MovesRootStyleToGroup(t *testing.T) {
	plan := sanitizeDocument(t, `<svg viewBox="0 0 400 300" x="5" style="stroke:red">`+wall+`</svg>`)

	assert.Equal(t, newDocument(`<g stroke="red">`+wall+`</g>`), plan.SVG)
}
