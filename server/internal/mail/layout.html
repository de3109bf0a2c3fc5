<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
{{/* Mail clients support only tables and inline styles. */ -}}
<body style="margin:0;background:#F1F5F9;color:#0F172A;font:16px/24px 'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;text-align:left;word-break:break-word">
        <tr><td style="padding:0 28px 16px;color:#C2410C;font-size:20px;font-weight:700">Alcove</td></tr>
        <tr><td style="padding:28px;background:#FFFFFF;border-radius:16px">
          <h1 style="margin:0;font-size:22px;line-height:28px">{{or .Heading .Subject}}</h1>
          {{- range .Paragraphs}}
          <p style="margin:16px 0 0">{{.}}</p>
          {{- end}}
          {{- with .Code}}
          <p style="margin:20px 0 0;padding:16px;background:#FFF1E7;border-radius:12px;text-align:center;font:700 26px/32px Menlo,Consolas,monospace;letter-spacing:2px">{{.}}</p>
          {{- end}}
          {{- with .Details}}
          <table width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px">
            {{- range .}}{{if .Value}}
            <tr>
              <th scope="row" width="30%" align="left" valign="top" style="padding:10px 12px 10px 0;border-top:1px solid #E2E8F0;color:#5B6B82;font-size:14px;font-weight:400">{{.Label}}</th>
              <td style="padding:10px 0;border-top:1px solid #E2E8F0;font-weight:600">{{.Value}}</td>
            </tr>
            {{- end}}{{end}}
          </table>
          {{- end}}
        </td></tr>
        {{- with .Footnote}}
        <tr><td style="padding:16px 28px 0;color:#5B6B82;font-size:13px;line-height:18px">{{.}}</td></tr>
        {{- end}}
      </table>
    </td></tr>
  </table>
</body>
</html>
